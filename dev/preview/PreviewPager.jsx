import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { switches } from './previewStores';

const DRAG_START_DISTANCE = 8;
const PAGE_TURN_DISTANCE = 50;

/** The part of react-native-pager-view that the app uses, for a mouse or a finger. */
export function PreviewPager({ ref, initialPage, onPageSelected, children, ...viewProps }) {
  const [{ index, isAnimated }, setPage] = useState({ index: initialPage, isAnimated: false });
  const [dragOffset, setDragOffset] = useState(0);
  const dragStartXRef = useRef(null);

  function selectPage(position, isAnimated) {
    setPage({ index: position, isAnimated });
    if (position !== index) {
      onPageSelected({ nativeEvent: { position } });
    }
  }

  useImperativeHandle(ref, () => ({
    setPageWithoutAnimation: (position) => selectPage(position, false),
  }));

  if (useStore(switches, (state) => state.pagerRender === 'fails')) {
    throw new Error('the pagerRender switch is "fails"');
  }

  function startDrag(event) {
    dragStartXRef.current = event.clientX;
  }

  function continueDrag(event) {
    const offset = event.clientX - (dragStartXRef.current ?? event.clientX);
    if (Math.abs(offset) > DRAG_START_DISTANCE) {
      event.currentTarget.setPointerCapture(event.pointerId);
      setDragOffset(offset);
    }
  }

  function endDrag() {
    const step = Math.abs(dragOffset) > PAGE_TURN_DISTANCE ? -Math.sign(dragOffset) : 0;
    dragStartXRef.current = null;
    setDragOffset(0);
    selectPage(Math.min(Math.max(index + step, 0), children.length - 1), true);
  }

  const trackStyle = {
    transform: `translateX(calc(${-100 * index}% + ${dragOffset}px))`,
    transition: isAnimated && dragOffset === 0 ? 'transform 250ms ease-out' : 'none',
  };
  return (
    <View {...viewProps}>
      <div
        className="pager"
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
        onPointerCancel={endDrag}
      >
        <div className="pager-track" style={trackStyle}>
          {children}
        </div>
      </div>
    </View>
  );
}
