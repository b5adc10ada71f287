export { productFor } from './product-for';
export { reconcileProducts } from './reconcile';
