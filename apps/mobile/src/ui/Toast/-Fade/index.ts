export { ToastFade } from './ToastFade';
