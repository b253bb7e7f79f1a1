/** An invented multivitamin: name, amount and percentage of the daily value. */
const ROWS = [
  ['Vitamin A (as retinyl acetate)', '900 mcg', '100%'],
  ['Vitamin C (as ascorbic acid)', '90 mg', '100%'],
  ['Vitamin D (as cholecalciferol)', '25 mcg', '125%'],
  ['Vitamin E', '15 mg', '100%'],
  ['Vitamin K', '60 mcg', '50%'],
  ['Thiamin', '1.2 mg', '100%'],
  ['Riboflavin', '1.3 mg', '100%'],
  ['Niacin (as niacinamide)', '16 mg', '100%'],
  ['Vitamin B6', '1.7 mg', '100%'],
  ['Folate', '680 mcg DFE', '170%'],
  ['Vitamin B12', '6 mcg', '250%'],
  ['Biotin', '30 mcg', '100%'],
  ['Pantothenic Acid', '5 mg', '100%'],
  ['Choline', '55 mg', '10%'],
  ['Calcium (as carbonate)', '260 mg', '20%'],
  ['Iron (as ferrous fumarate)', '9 mg', '50%'],
  ['Phosphorus', '25 mg', '2%'],
  ['Iodine', '150 mcg', '100%'],
  ['Magnesium (as oxide)', '84 mg', '20%'],
  ['Zinc (as zinc citrate)', '11 mg', '100%'],
  ['Selenium', '55 mcg', '100%'],
  ['Copper', '0.9 mg', '100%'],
  ['Manganese', '2.3 mg', '100%'],
  ['Chromium', '35 mcg', '100%'],
  ['Molybdenum', '45 mcg', '100%'],
] as const;

const PHOTO = { width: 1944, height: 2592 };
const BOTTLE = { left: 432, top: 250, width: 1080, height: 1900 };
const PAPER = { top: 350, height: 1640 };
const PANEL = { left: 522, top: 430, width: 900, amountRight: 750 };
const ROW_HEIGHT = 50;
const TILT_RADIANS = -0.012;
const REGULAR_FONT = '33px Literata-Medium';
const TITLE_FONT = '76px Literata-Bold';

function drawBottle(context: CanvasRenderingContext2D): void {
  const { left, top, width, height } = BOTTLE;
  const createShading = (edge: string, center: string): CanvasGradient => {
    const gradient = context.createLinearGradient(left, 0, left + width, 0);
    gradient.addColorStop(0, edge);
    gradient.addColorStop(0.4, center);
    gradient.addColorStop(1, edge);
    return gradient;
  };
  context.fillStyle = createShading('#7A5A22', '#B98F3E');
  context.roundRect(left, top, width, height, 110);
  context.fill();
  context.fillStyle = createShading('#D9D6CC', '#FFFEFA');
  context.fillRect(left, PAPER.top, width, PAPER.height);
}

function drawPanel(context: CanvasRenderingContext2D): void {
  const drawRow = (cells: readonly string[], baseline: number): void => {
    const [name = '', amount = '', percent = ''] = cells;
    context.textAlign = 'left';
    context.fillText(name, 0, baseline);
    context.textAlign = 'right';
    context.fillText(amount, PANEL.amountRight, baseline);
    context.fillText(percent, PANEL.width, baseline);
  };
  context.translate(PANEL.left, PANEL.top);
  context.fillStyle = '#16161A';
  context.font = TITLE_FONT;
  drawRow(['Supplement Facts'], 50);
  context.font = REGULAR_FONT;
  drawRow(['Serving Size 2 Tablets'], 110);
  drawRow(['Servings Per Container 45'], 155);
  context.fillRect(0, 176, PANEL.width, 8);
  drawRow(['Amount Per Serving', '', '% Daily Value'], 226);
  ROWS.forEach((cells, index) => {
    const top = 244 + index * ROW_HEIGHT;
    context.fillRect(0, top, PANEL.width, 1.5);
    drawRow(cells, top + 36);
  });
}

/** Draws a photo of a slightly tilted bottle with a 25-row Supplement Facts panel. */
export async function drawSampleLabel(
  canvas: HTMLCanvasElement,
): Promise<void> {
  await Promise.all(
    [REGULAR_FONT, TITLE_FONT].map(font => document.fonts.load(font)),
  );
  const context = Object.assign(canvas, PHOTO).getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2D context');
  }
  context.fillStyle = '#8C9088';
  context.fillRect(0, 0, PHOTO.width, PHOTO.height);
  context.translate(PHOTO.width / 2, PHOTO.height / 2);
  context.rotate(TILT_RADIANS);
  context.translate(-PHOTO.width / 2, -PHOTO.height / 2);
  drawBottle(context);
  drawPanel(context);
}
