@import 'tailwindcss' source(none);
@import 'uniwind';
@import './theme.css';

@source '../../app';
@source '../components';
