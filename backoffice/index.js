import { createRoot } from 'react-dom/client';
import '../assets/fonts/fonts.css';
import BackOfficeApp from './BackOfficeApp';
import './page.css';

createRoot(document.getElementById('app')).render(<BackOfficeApp />);
