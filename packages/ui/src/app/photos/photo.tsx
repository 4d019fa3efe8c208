import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../kit/icon';
import { Sheet } from '../../kit/sheet';
import { Tap } from '../../kit/tap';
import { Text } from '../../kit/text';
import { colors, sheet, space } from '../../kit/theme';
import { useClient } from '../client-context';

const THUMBNAIL = 104;

/** Undefined while it is looked for. A photo that is missing is looked for again after each sync. */
function usePhotoUri(id: string): string | null | undefined {
  const { photos, sync } = useClient();
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  const uri = found?.id === id ? found.uri : undefined;
  const shown = Boolean(uri);
  const syncedAt = useStore(sync.store, (state) => (shown ? null : state.lastSuccessAt));

  useEffect(() => {
    if (shown) return;
    let wanted = true;
    void photos
      .uri(id)
      .catch(() => null)
      .then((address) => wanted && setFound({ id, uri: address }));
    return () => {
      wanted = false;
    };
  }, [photos, id, shown, syncedAt]);
  return uri;
}

interface Props {
  id: string;
  label: string;
  size?: number;
}

/** A square thumbnail that enlarges when tapped. */
export function Photo({ id, label, size = THUMBNAIL }: Props) {
  const uri = usePhotoUri(id);
  const { height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  const frame = [styles.frame, { width: size, minHeight: size }];

  if (!uri) {
    return (
      <View style={frame}>
        {uri === undefined ? (
          <ActivityIndicator aria-label={`Loading ${label}`} color={colors.blue} />
        ) : (
          <>
            <Icon of={ImageOff} color="softInk" />
            <Text kind="hint" align="center">
              Photo not here yet
            </Text>
          </>
        )}
      </View>
    );
  }
  return (
    <>
      <Tap aria-label={`Enlarge ${label}`} onPress={() => setEnlarged(true)} style={frame}>
        {({ pressed }) => (
          <Image
            aria-label={label}
            source={{ uri }}
            resizeMethod="resize"
            style={[StyleSheet.absoluteFill, pressed && styles.pressed]}
          />
        )}
      </Tap>
      {enlarged && (
        <Sheet title={label} width="page" onClose={() => setEnlarged(false)}>
          <Image
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={[styles.enlarged, { height: height * 0.75 }]}
          />
        </Sheet>
      )}
    </>
  );
}

export function Photos({ photos, size }: { photos: readonly Props[]; size?: number }) {
  return (
    <View style={styles.photos}>
      {photos.map(({ id, label }) => (
        <View key={id} style={[styles.captioned, { width: size ?? THUMBNAIL }]}>
          <Photo id={id} label={label} size={size} />
          <Text kind="hint">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...sheet, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  enlarged: { margin: -space.l, backgroundColor: colors.ink },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  captioned: { gap: space.xs },
});
