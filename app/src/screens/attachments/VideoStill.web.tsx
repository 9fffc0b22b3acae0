import { useState, type ReactNode } from 'react';
import { useLink } from './useLink';
import type { VideoStillProps } from './VideoStill';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
} as const;

/** The browser fetches only enough of the video to draw one frame. Safari draws none without a start time. */
export function VideoStill({ attachment, children }: VideoStillProps): ReactNode {
  const { uri, onError } = useLink(attachment, 'url');
  const [loadedUri, setLoadedUri] = useState<string>();
  return (
    <>
      <video
        key={uri}
        aria-hidden
        tabIndex={-1}
        muted
        playsInline
        preload="metadata"
        src={`${uri}#t=0.001`}
        style={FILL}
        onLoadedMetadata={({ currentTarget }) => currentTarget.videoWidth > 0 && setLoadedUri(uri)}
        onError={onError}
      />
      {loadedUri === uri && children}
    </>
  );
}
