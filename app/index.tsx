import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useStage } from '@/hooks/useStage';

const STARTS = { 'sign-in': '/onboarding', devices: '/onboarding/devices', ready: '/browse' } as const;

export default function Start(): ReactElement {
  return <Redirect href={STARTS[useStage()]} />;
}
