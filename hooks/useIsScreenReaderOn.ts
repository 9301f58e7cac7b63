import { useEffect, useState } from 'react';
import { useServices } from '@/providers/services';

export function useIsScreenReaderOn(): boolean {
  const { screenReader } = useServices();
  const [isOn, setIsOn] = useState(false);
  useEffect(() => screenReader.watchEnabled(setIsOn), [screenReader]);
  return isOn;
}
