/**
 * A navigation state that can be taken up again. A route keeps the params of the last navigation into
 * it, such as `{ screen: "SaleDetail" }`, and a navigator that is mounted anew would carry that out again.
 */
export const savedStateOf = state =>
    state && {
        ...state,
        routes: state.routes.map(route => ({
            ...route,
            params: route.state && route.params?.screen ? undefined : route.params,
            state: savedStateOf(route.state),
        })),
    };
