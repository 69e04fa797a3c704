// This import is first because libraries keep references to the browser APIs that it wraps.
import './device/airplaneMode';
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { startPhone } from './phone/startPhone';
import { isInPhoneFrame } from './previewConfig';
import { Workbench } from './workbench/Workbench';

const MIN_WORKBENCH_WIDTH_PX = 800;

// The workbench loads this page again in an iframe, which gives the app a window of phone size.
if (isInPhoneFrame || window.innerWidth < MIN_WORKBENCH_WIDTH_PX) startPhone();
else registerRootComponent(Workbench);
