import BrandScreen from "../Components/BrandScreen.jsx";
import SignInScreen from "../Screens/signIn/SignInScreen.jsx";
import { useEntitlement } from "../stores/entitlement.js";
import { useSession } from "../stores/session.js";
import SellerRoutes from "./SellerRoutes.jsx";

const RootRoutes = () => {
    const { status, session } = useSession();
    const isPlanKnown = useEntitlement(({ entitlement }) => entitlement !== null);
    if (status === "starting" || !isPlanKnown) return <BrandScreen />;
    return status === "signedIn" ? <SellerRoutes key={session.signedInAt} /> : <SignInScreen />;
};

export default RootRoutes;
