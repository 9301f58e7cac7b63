import { useNotificationUpdates } from '@/hooks/notifications/useNotificationUpdates';
import { useWidgetUpdates } from '@/hooks/useWidgetUpdates';

/** Updates the notifications and widgets. As a leaf, its state changes render nothing else. */
export default function SystemUpdates() {
  useNotificationUpdates();
  useWidgetUpdates();
  return null;
}
