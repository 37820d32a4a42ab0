import { useEffect, useImperativeHandle, useRef } from 'react';
import type { Camera, ViewfinderProps } from '../../../services/device/Device';
import { PHOTO_LONG_EDGE } from '../../../services/device/photoSize';
import { toJpegUri } from './toJpegUri';

function openStream() {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: PHOTO_LONG_EDGE },
  });
}

function closeStream(stream: MediaStream) {
  stream.getTracks().forEach(track => track.stop());
}

function Viewfinder({ ref, active }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const streamRef = useRef<Promise<MediaStream>>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current!;
      // A stream that arrives during `play` would abort it.
      await streamRef.current;
      // Resolves once there is a picture.
      await video.play();
      return toJpegUri(video);
    },
  }));

  useEffect(() => {
    if (!active) return;
    const video = videoRef.current!;
    const opened = openStream().then(stream => (video.srcObject = stream));
    streamRef.current = opened;
    return () => void opened.then(closeStream);
  }, [active]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
      }}
    />
  );
}

export const camera: Camera = {
  Viewfinder,
  async requestAccess() {
    try {
      closeStream(await openStream());
      return 'granted';
    } catch (error) {
      return (error as Error).name === 'NotAllowedError'
        ? 'denied'
        : 'unavailable';
    }
  },
};
