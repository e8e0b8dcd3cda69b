// The entry point, on every platform.
import './src/launch';
