/** Lets the card behind a chart show through. */
export const CHART_THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
};
