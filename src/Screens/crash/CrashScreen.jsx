import BrandScreen from "../../Components/BrandScreen.jsx";
import Button from "../../Components/Button.jsx";
import { reloadApp } from "../../Device/reload";

const CrashScreen = ({ resetErrorBoundary }) => (
    <BrandScreen
        title="Something went wrong"
        message="This screen couldn't be drawn. Your sales and settings are safe."
    >
        <Button testID="reload" label="Reload" onPress={() => reloadApp(resetErrorBoundary)} />
    </BrandScreen>
);

export default CrashScreen;
