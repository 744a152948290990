import "../global.css";
import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import { createAppStore } from "@/store/createAppStore";
import { exposeSimulator } from "./simulator/exposeSimulator";
import { connectLookoutSensor } from "./simulator/lookoutSensor";
import { SimulatorFrame } from "./simulator/SimulatorFrame";
import { createBrowserServices } from "./standIns/createBrowserServices";

const services = createBrowserServices();
const { store } = createAppStore(services);
connectLookoutSensor(store);
exposeSimulator(store);

registerRootComponent(() => (
  <SimulatorFrame store={store}>
    <App services={services} store={store} />
  </SimulatorFrame>
));
