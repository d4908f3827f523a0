import { toast } from '../feedback/toasts';

/** No page can open its browser's settings, so it says where they are. */
export async function openSettings(): Promise<void> {
  toast('warning', 'Open the site settings beside the address bar, and allow the camera there.');
}
