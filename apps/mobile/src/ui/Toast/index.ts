export { ToastHost } from './ToastHost';
export { hideToast, showToast, useToastStore } from './toastStore';
