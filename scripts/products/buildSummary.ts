const OMISSION_TEXTS = {
  invalid: 'not valid JSON, or not in the expected schema',
  empty: 'without a name or an ingredient',
  offMarket: 'off the market, and not the newest label of a further barcode',
  merged: 'merged into a product with the same name and amounts',
};

export type OmissionReason = keyof typeof OMISSION_TEXTS;
export type ProgressLogger = (message: string) => void;

export interface BuildSummary {
  labelCount: number;
  /** With `productCount`, these add up to `labelCount`. */
  omittedLabelCounts: Record<OmissionReason, number>;
  invalidBarcodeCount: number;
  productCount: number;
  barcodeCount: number;
  /** Products that ask for their column or serving. */
  servingQuestionCount: number;
}

export function formatBuildSummary(summary: BuildSummary): string {
  const lines: [count: number, text: string][] = [
    [summary.labelCount, 'labels read'],
    ...Object.entries(OMISSION_TEXTS).map(
      ([reason, text]): [number, string] => [
        summary.omittedLabelCounts[reason as OmissionReason],
        `left out: ${text}`,
      ],
    ),
    [summary.productCount, 'products written'],
    [summary.servingQuestionCount, 'of them ask for the serving or column'],
    [summary.barcodeCount, 'barcodes written'],
    [
      summary.invalidBarcodeCount,
      'codes left out: not a barcode, or a wrong check digit',
    ],
  ];
  return lines
    .map(
      ([count, text]) => `${count.toLocaleString('en-US').padStart(9)} ${text}`,
    )
    .join('\n');
}
