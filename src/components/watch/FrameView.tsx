import { compact } from 'es-toolkit';
import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/context/appContext';
import { useFrameLayers } from '@/hooks/useRelay';
import type { FrameChunk } from '@/services/capture/frame';
import { getChunkLayout } from './frameLayout';

interface ChunkImageProps extends FrameChunk {
  onDrawn(chunkId: string): void;
}

// Its props are primitives and one stable callback, so only a chunk whose JPEG changed renders again.
const ChunkImage = memo(function ChunkImage({
  id,
  jpegBase64,
  x,
  y,
  width,
  height,
  onDrawn,
}: ChunkImageProps) {
  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
      // With a constant recyclingKey, expo-image shows the previous JPEG until the next one is decoded.
      recyclingKey={id}
      cachePolicy="none"
      contentFit="fill"
      loading="eager"
      onDisplay={() => onDrawn(id)}
      onError={() => onDrawn(id)}
      style={{ position: 'absolute', left: x, top: y, width, height }}
    />
  );
});

export function FrameView({ label }: { label: string }): ReactNode {
  const { markChunkDrawn } = useServices().relay.frameBuffer;
  const { visibleFrame, hiddenFrame } = useFrameLayers();
  const [container, setContainer] = useState({ width: 0, height: 0 });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setContainer(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.frames]}
    >
      {compact([visibleFrame, hiddenFrame]).map((frame) => (
        <View
          key={`${frame.width}x${frame.height}`}
          aria-hidden
          collapsable={false}
          style={[StyleSheet.absoluteFill, frame === hiddenFrame && styles.hidden]}
        >
          {frame.chunks.map((chunk) => (
            <ChunkImage
              key={chunk.id}
              id={chunk.id}
              jpegBase64={chunk.jpegBase64}
              {...getChunkLayout(chunk, frame, container)}
              onDrawn={markChunkDrawn}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frames: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
