import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MenuRow } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface MediaChoiceProps {
  usesServer: boolean;
  onChange(usesServer: boolean): void;
}

export function MediaChoice({ usesServer, onChange }: MediaChoiceProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="section">Thumbnails and music</Text>
      <View
        role="radiogroup"
        aria-label="Thumbnails and music"
        className="overflow-hidden rounded-[10px] border border-outline bg-card"
      >
        <MenuRow
          label="Read media directly"
          detail="Works with any device. JPEG photos show their built-in thumbnails."
          selected={!usesServer}
          onPress={() => onChange(false)}
        />
        <View className="h-px bg-border" />
        <MenuRow
          label="Use a media server"
          detail="For a device that offers DLNA over HTTPS."
          selected={usesServer}
          onPress={() => onChange(true)}
        />
      </View>
    </View>
  );
}
