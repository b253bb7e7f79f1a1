import {
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useAnnouncement } from '../../hooks/appearance/useAnnouncement';
import { ErrorViewsContext } from '../../hooks/common/useScrollToFirstError';
import { AppText, Caption } from '../Display/AppText';

interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
}

function FieldError({ message }: { message: string }): ReactElement {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<ViewInstance>(null);
  useAnnouncement(message);
  useEffect(() => {
    const view = viewRef.current;
    if (!view || !errorViews) {
      return undefined;
    }
    errorViews.add(view);
    return () => void errorViews.delete(view);
  }, [errorViews]);

  return (
    <View ref={viewRef} accessible role="alert" aria-live="polite">
      <AppText variant="caption" color="danger">
        {message}
      </AppText>
    </View>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Caption variant="captionStrong">{label}</Caption>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
});
