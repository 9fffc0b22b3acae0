import { attachmentApi, type Attachment } from '@aiteam/contract/attachments';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { VideoThumbnail } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { request, serverUrl } from '@/api';

export interface VideoStillProps {
  attachment: Attachment;
  /** Drawn over the frame, once there is one. */
  children: ReactNode;
}

const STILL_PIXELS = 640;

/** A phone has few decoders, so videos take turns. */
let turn: Promise<unknown> = Promise.resolve();

async function firstFrame(id: string): Promise<VideoThumbnail | null> {
  const { createVideoPlayer } = await import('expo-video');
  const { url } = await request(attachmentApi.get, { params: { id } });
  const player = createVideoPlayer(serverUrl(url));
  try {
    // Until it has loaded, iOS has no item to take a frame from.
    await new Promise((resolve) =>
      player.addListener('statusChange', ({ status }) => {
        if (status === 'readyToPlay' || status === 'error') resolve(status);
      }),
    );
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: STILL_PIXELS,
      maxHeight: STILL_PIXELS,
    });
    return frame ?? null;
  } finally {
    player.release();
  }
}

/** A video's first frame, over its parent. Nothing if this device cannot decode it. */
export function VideoStill({ attachment: { id }, children }: VideoStillProps): ReactNode {
  const { data: frame } = useQuery({
    queryKey: ['video still', id],
    queryFn() {
      const next = turn.then(() => firstFrame(id));
      turn = Promise.allSettled([next]);
      return next;
    },
    staleTime: 'static',
    gcTime: 60_000,
    meta: { persist: false },
  });
  return (
    frame && (
      <>
        <Image accessibilityLabel="" recyclingKey={id} source={frame} style={StyleSheet.absoluteFill} />
        {children}
      </>
    )
  );
}
