import { Children, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The part of react-native-pager-view's interface that the app uses, without swiping. */
export function PagerView({ ref, initialPage = 0, onPageSelected, style, children }) {
  const [pageIndex, setPageIndex] = useState(initialPage);

  function setPage(position) {
    setPageIndex(position);
    onPageSelected?.({ nativeEvent: { position } });
  }

  useImperativeHandle(ref, () => ({ setPage, setPageWithoutAnimation: setPage }));

  return (
    <View style={style}>
      {Children.map(children, (child, childIndex) => (
        <View style={childIndex === pageIndex ? styles.visiblePage : styles.hiddenPage}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  visiblePage: { flex: 1 },
  hiddenPage: { display: 'none' },
});
