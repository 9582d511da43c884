import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';

/** The dark area that a full-screen photo is centered in. `renderContent` receives its `{ width, height }`. */
export function PhotoViewport({ renderContent }) {
  const styles = useStyles(buildStyles);
  const [layout, setLayout] = useState(null);
  return (
    <View testID="photo-viewport" style={styles.viewport} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && renderContent(layout)}
    </View>
  );
}

const buildStyles = (colors) => ({
  viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.backdrop },
});
