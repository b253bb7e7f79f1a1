import { NO_LABEL_EDITS, reviewLabel } from '../../forms/labelReview';
import { showToast } from '../../helpers/toast.helper';
import {
  listProductBarcodes,
  loadProductLabel,
} from '../../storage/products/productQueries';
import { recordError } from '../../store/thunks/persistenceThunks';
import type { Gtin, ProductSummary } from '../../types/product.type';
import { useAppNavigation } from '../app/useAppNavigation';
import { useAppDispatch } from '../app/useAppStore';
import { useServices } from '../app/useServices';

type ProductOpener = (
  product: ProductSummary,
  scannedBarcode?: Gtin,
) => Promise<void>;

/** Opens the editor with a product's label, or first the label check when the label has questions. */
export function useOpenProduct(): ProductOpener {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { productDatabase } = useServices();
  const openProduct: ProductOpener = async (product, scannedBarcode) => {
    const label = await loadProductLabel(productDatabase, product.id);
    // Any of the product's barcodes lets a later scan recognize the supplement.
    const barcode =
      scannedBarcode ??
      (await listProductBarcodes(productDatabase, product.id))[0];
    if (reviewLabel(label, NO_LABEL_EDITS).questions.length > 0) {
      navigation.navigate('LabelCheck', {
        name: product.name,
        barcode,
        source: { kind: 'product', product, label },
      });
    } else {
      navigation.navigate('SupplementEditor', {
        kind: 'product',
        product,
        label,
        barcode,
      });
    }
  };
  return (product, scannedBarcode) =>
    openProduct(product, scannedBarcode).catch(error => {
      dispatch(recordError(error));
      showToast({ kind: 'error', message: 'That product couldn’t be opened' });
    });
}
