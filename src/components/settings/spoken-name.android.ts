import type { UniversalBaseProps } from '@expo/ui';
import { semantics } from '@expo/ui/jetpack-compose/modifiers';

export const spokenName = (name: string): UniversalBaseProps['modifiers'] => [semantics({ contentDescription: name })];
