import type { UniversalBaseProps } from '@expo/ui';
import { accessibilityLabel } from '@expo/ui/swift-ui/modifiers';

export const spokenName = (name: string): UniversalBaseProps['modifiers'] => [accessibilityLabel(name)];
