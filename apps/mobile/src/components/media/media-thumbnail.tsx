import type { MediaItem } from '@field-visit/domain';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import { StyleSheet, View } from 'react-native';
import { useThumbnailSource } from '@/data/use-media-source';
import { Icon } from '@/ui/icon';
import { useTheme } from '@/ui/theme';
import { radii } from '@/ui/tokens';

/** Fills its parent. The icon shows until the picture has loaded, or if it cannot. */
export function MediaThumbnail({ item }: { item: Pick<MediaItem, 'id' | 'kind'> }) {
  const { colors } = useTheme();
  const source = useThumbnailSource(item);
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.surface }]}>
      <Icon source={item.kind === 'video' ? Video : ImageIcon} color="textSecondary" />
      <Image source={source} recyclingKey={item.id} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
