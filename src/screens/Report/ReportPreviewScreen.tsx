import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Controls/Button';
import { IconTile } from '../../components/Display/IconTile';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Screen, ScreenFooter } from '../../components/Layout/Screen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { ShareFailedBanner } from '../../components/Report/ShareFailedBanner';
import { RADII, SPACING } from '../../constants/dimensions';
import { useServices } from '../../hooks/app/useServices';
import { createStylesHook } from '../../hooks/appearance/useTheme';
import { useTask } from '../../hooks/common/useTask';
import type { ScreenProps } from '../../types/navigation.type';

export function ReportPreviewScreen({
  route,
}: ScreenProps<'ReportPreview'>): ReactElement {
  const { file } = route.params;
  const styles = useStyles();
  const { PdfViewer, shareSheet } = useServices();
  const sharing = useTask();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  return (
    <Screen header={<StackHeader title="Your report" />}>
      <View style={styles.preview}>
        {hasPreviewFailed ? (
          <EmptyState
            illustration={<IconTile icon="file-document-outline" size="hero" />}
            title="No preview"
            message="The report can’t be shown here, but you can still share it."
          />
        ) : (
          <PdfViewer file={file} onError={() => setHasPreviewFailed(true)} />
        )}
      </View>
      <ScreenFooter>
        {sharing.status === 'failed' && <ShareFailedBanner />}
        <Button
          icon="export-variant"
          label="Share"
          onPress={() => sharing.runOperation(() => shareSheet.shareFile(file))}
        />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  preview: {
    flex: 1,
    marginHorizontal: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
