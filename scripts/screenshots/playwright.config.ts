import { defineConfig } from '@playwright/test';
import { inFolder } from '../../playwright.config';

export default defineConfig(inFolder(__dirname));
