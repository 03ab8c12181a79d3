div.leaflet-container {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's panes below the app's overlays. */
  z-index: 0;
  background: none;
}

.pixel-tiles img {
  image-rendering: pixelated;
}

/* Leaflet's additive blending draws bright seams between tiles at fractional zoom levels. */
div.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}
