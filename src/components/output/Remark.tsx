import type { ReactElement } from 'react';

import type { Recipe } from '@/converter';
import { fixLabel, type Problem } from '@/forms';

import { Notice } from '../Notice';

interface RemarkProps {
  remark: Problem;
  tone: 'warning' | 'danger';
  onFix: (fix: Partial<Recipe>) => void;
}

/** A refusal or a notice, with its fix one tap away. */
export function Remark({ remark: { message, fix }, tone, onFix }: RemarkProps): ReactElement {
  return <Notice tone={tone} message={message} action={fix && { label: fixLabel(fix), onPress: () => onFix(fix) }} />;
}
