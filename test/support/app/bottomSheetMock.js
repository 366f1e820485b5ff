import libraryMock from '@gorhom/bottom-sheet/mock';
import { Portal, PortalProvider } from '@gorhom/portal';

// The library's mock renders a sheet in place. The real one renders it in a portal, outside the navigator.
class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

export const bottomSheetMock = { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
