import { createRoot } from 'react-dom/client';
import '../assets/fonts/fonts.css';
import BackOfficeApp from './BackOfficeApp';
import { installDoubleClickGuard } from './navigation/doubleClickGuard';
import './page.css';

installDoubleClickGuard();
createRoot(document.getElementById('app')).render(<BackOfficeApp />);
