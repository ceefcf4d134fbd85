import { Fragment, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { nameOf, parentOf, type Place } from '@/lib/entry';
import { openFolder } from '@/stores/browsing';

function ancestorsOf(path: string): string[] {
  return path === '/' ? [] : [...ancestorsOf(parentOf(path)), parentOf(path)];
}

const labelOf = (path: string): string => nameOf(path) || 'Shares';

interface BreadcrumbProps {
  place: Place;
  refreshing: boolean;
  onRefresh(): void;
}

export function Breadcrumb({ place, refreshing, onRefresh }: BreadcrumbProps): ReactElement {
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <View className="min-h-11 flex-row items-center border-b border-border px-1">
      {place.path === '/' ? (
        <View className="w-1.5" />
      ) : (
        <IconButton
          icon="back"
          label="Up one folder"
          color="foreground"
          onPress={() => openFolder(place, parentOf(place.path))}
        />
      )}
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
        contentContainerClassName="items-center"
      >
        {ancestorsOf(place.path).map((path) => (
          <Fragment key={path}>
            <Pressable
              aria-label={`Go to ${labelOf(path)}`}
              onPress={() => openFolder(place, path)}
              className="max-w-40 items-center justify-center rounded-lg px-1.5"
            >
              <Text variant="caption" tone="accent" numberOfLines={1} className="max-w-full">
                {labelOf(path)}
              </Text>
            </Pressable>
            <Text variant="mono" tone="muted" aria-hidden>
              /
            </Text>
          </Fragment>
        ))}
        <Text role="heading" variant="label" numberOfLines={1} className="max-w-52 px-1.5">
          {labelOf(place.path)}
        </Text>
      </ScrollView>
      {refreshing ? (
        <View className="size-11 items-center justify-center">
          <Spinner label="Refreshing" />
        </View>
      ) : (
        <IconButton icon="refresh" label="Refresh" onPress={onRefresh} />
      )}
    </View>
  );
}
