import { uniqBy } from 'es-toolkit/array';
import { shortenName } from '../../src/helpers/text.helper';
import type { Option } from '../../src/types/option.type';
import { INVENTED_LABELS } from '../products/inventedLabels';
import { getDatabaseUrl } from './browserProducts';

const PRENATAL_BARCODE = '499000000064';
const UNKNOWN_BARCODE = '499000000996';

/** The side panel's list of the barcodes that the preview's camera can point at. */
export function getBarcodeSelect(): HTMLSelectElement {
  const select = document.querySelector<HTMLSelectElement>('#barcode');
  if (!select) {
    throw new Error('index.html has no element with the id "barcode"');
  }
  return select;
}

/** Without text content, which the text queries of browser tests would match. */
function createOption(label: string, value: string): HTMLOptionElement {
  return Object.assign(new Option(), { label, value });
}

/** Lists the invented products when they are in use, and selects the `barcode` URL parameter. */
export function fillBarcodeSelect(parameters: URLSearchParams): void {
  const labels = getDatabaseUrl(parameters.get('products'))
    ? []
    : INVENTED_LABELS;
  const selectedBarcode =
    parameters.get('barcode') ?? (labels.length > 0 ? PRENATAL_BARCODE : '');
  const options = [
    createOption('None', ''),
    ...labels.flatMap(({ brand, name, barcode }) =>
      barcode
        ? createOption(`${brand} ${shortenName(name)}: ${barcode}`, barcode)
        : [],
    ),
    createOption(`Unknown: ${UNKNOWN_BARCODE}`, UNKNOWN_BARCODE),
    createOption(selectedBarcode, selectedBarcode),
  ];
  const select = getBarcodeSelect();
  select.append(...uniqBy(options, option => option.value));
  select.value = selectedBarcode;
}
