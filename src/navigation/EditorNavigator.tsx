import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';
import { useEditorForm, type Editor } from '../hooks/editor/useEditorForm';
import { LabelEditorScreen } from '../screens/Editor/LabelEditorScreen';
import { SupplementEditorScreen } from '../screens/Editor/SupplementEditorScreen';
import type {
  EditorRoutes,
  EditorSource,
  ScreenProps,
} from '../types/navigation.type';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<EditorRoutes>();

const EditorStack = memo(function EditorStack({
  source,
  editor,
}: {
  source: EditorSource;
  editor: Editor;
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="EditorOverview">
        {({ navigation }) => (
          <SupplementEditorScreen
            source={source}
            editor={editor}
            onEditLabel={() => navigation.navigate('LabelEditor')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="LabelEditor">
        {() => <LabelEditorScreen editor={editor} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
});

/** Owns the form that the editor's two screens share. */
export function EditorNavigator({
  route,
}: ScreenProps<'SupplementEditor'>): ReactElement {
  const editor = useEditorForm(route.params);
  return <EditorStack source={route.params} editor={editor} />;
}
