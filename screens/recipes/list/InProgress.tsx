import { memo } from 'react';
import { View } from 'react-native';
import { CaptureJobs } from '../../capture/CaptureJobs';
import { RunningTimers } from '../../cook/RunningTimers';
import { UnsavedDrafts } from '../../editor/UnsavedDrafts';

/** What the cook has left unfinished. Usually nothing. */
export const InProgress = memo(function InProgress() {
  return (
    <View className="gap-2 pt-1">
      <RunningTimers />
      <CaptureJobs />
      <UnsavedDrafts />
    </View>
  );
});
