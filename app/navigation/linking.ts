// PLACEHOLDER: its owner replaces this file.
import type { LinkingOptions } from '@react-navigation/native';

export const linking: LinkingOptions<ReactNavigation.RootParamList> | undefined = undefined;
