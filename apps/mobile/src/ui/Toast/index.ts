export { ToastHost } from './ToastHost';
export { showToast } from './toastStore';
