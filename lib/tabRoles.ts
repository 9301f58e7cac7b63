import { Platform, type Role, type ViewProps } from 'react-native';

// React Native maps `tab` and `tablist` to no iOS trait. VoiceOver announces a button as a tab
// when its parent has the tab bar trait.
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

/** A collapsable view is not the native parent of its children. Android throws on `tabbar`. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
