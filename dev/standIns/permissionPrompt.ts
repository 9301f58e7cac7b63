import { requestChoice } from '@/dev/standIns/choiceDialog';

export async function promptForPermissionInDialog(): Promise<boolean> {
  const isGranted = await requestChoice({
    title: 'Allow notifications?',
    message: 'This dialog replaces the system’s. No notification is delivered.',
    choices: [
      { value: true, label: 'Allow', description: 'Grants the permission' },
      { value: false, label: 'Deny', description: 'Denies the permission' },
    ],
  });
  return isGranted === true;
}
