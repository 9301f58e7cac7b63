import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A page that is not paginated. Its content is centered, and scrolls if it is too tall. */
export default function CenteredPage({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerClassName="grow justify-center">{children}</ScrollView>;
}
