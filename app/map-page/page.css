@import 'maplibre-gl/dist/maplibre-gl.css';

@font-face {
  font-family: Inter;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}

@font-face {
  font-family: Inter;
  src: url('@fontsource/inter/files/inter-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1E9F;
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--sea);
  font:
    12px/20px Inter,
    sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
  user-select: none;
}

/* The element is the touch target; its ::after is what shows. */
.point-handle,
.pin {
  z-index: 1;
  display: grid;
  width: 48px;
  height: 48px;
  place-items: center;
  border-radius: 50%;
}

.point-handle::after,
.pin::after {
  content: '';
  box-sizing: border-box;
  background: var(--onSite);
  box-shadow: 0 1px 4px var(--shadow);
}

.point-handle::after {
  width: 20px;
  height: 20px;
  border: 3px solid var(--site);
  border-radius: 50%;
}

.point-handle.selected::after {
  width: 28px;
  height: 28px;
  border-color: var(--onSite);
  background: var(--site);
  box-shadow: 0 0 0 3px var(--site);
}

/* A rotated square whose one sharp corner ends at the bottom of the element. */
.pin::after {
  width: 28px;
  height: 28px;
  border: 9px solid var(--site);
  border-radius: 50% 50% 2px;
  transform: translateY(4px) rotate(45deg);
}

.edge-label {
  padding: 0 7px;
  border-radius: 10px;
  background: var(--site);
  color: var(--onSite);
  font-size: 11px;
}

.scale-bar,
.attribution {
  position: absolute;
  bottom: calc(var(--bottomInset) + 5px);
  background: var(--captionFill);
  color: var(--seaLabel);
  white-space: nowrap;
  pointer-events: none;
}

.scale-bar {
  left: 16px;
  display: flex;
  justify-content: center;
  box-sizing: border-box;
  border: 1.5px solid;
  border-top: 0;
  font-size: 10px;
  line-height: 15px;
}

.attribution {
  right: 16px;
  padding: 0 4px;
  border-radius: 6px;
  font-size: 8px;
  line-height: 12px;
}
