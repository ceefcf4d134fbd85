@import 'tailwindcss' source(none);
@import 'uniwind';
@import './theme.css';

@source '../../app';
@source '../components';

/* A browser would scroll a sheet's frame to reach a field that gets the focus while the sheet is still rising. */
[role='dialog'] > div {
  overflow: clip !important;
}
