export { ToastHost } from './ToastHost';
export { hideToast, showToast } from './toastStore';
