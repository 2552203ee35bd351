import { registerRootComponent } from 'expo';
import './global.css';
import './src/i18n/setup';
import { App } from './App';

registerRootComponent(App);
