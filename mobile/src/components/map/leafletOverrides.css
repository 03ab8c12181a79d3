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
