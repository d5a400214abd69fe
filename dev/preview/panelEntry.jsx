import { createRoot } from 'react-dom/client';
import './fonts.css';
import './panel/panel.css';
import PreviewPage from './panel/PreviewPage';

createRoot(document.getElementById('root')).render(<PreviewPage />);
