import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { parse as parsePlist } from "plist";
import xcode from "xcode";
import appJson from "../../app.json" with { type: "json" };
import packageJson from "../../package.json" with { type: "json" };

const [SCHEME] = appJson.phoneRedirectUri.split(":");
const FONTS = readdirSync("assets/fonts").filter(name => name.endsWith(".ttf"));

const read = path => readFileSync(path, "utf8");

test("Info.plist has the app's name, scheme, fonts and Face ID text, and asks for nothing else", () => {
    const info = parsePlist(read("ios/SalesDashboard/Info.plist"));
    assert.equal(info.CFBundleDisplayName, appJson.displayName);
    assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [SCHEME]);
    assert.deepEqual(info.UIAppFonts.sort(), ["MaterialDesignIcons.ttf", ...FONTS].sort());
    assert.deepEqual(
        Object.keys(info).filter(key => key.endsWith("UsageDescription")),
        ["NSFaceIDUsageDescription"],
    );
});

test("the Xcode project parses, copies the fonts and bridges app-auth in both configurations", () => {
    const project = xcode.project("ios/SalesDashboard.xcodeproj/project.pbxproj").parseSync();
    const unquoted = text => text.replaceAll('"', "");
    const copied = project.pbxResourcesBuildPhaseObj().files.map(({ value }) => {
        const { fileRef } = project.pbxBuildFileSection()[value];
        return `ios/${unquoted(project.pbxFileReferenceSection()[fileRef].path)}`;
    });
    for (const font of FONTS) assert.ok(copied.includes(`ios/../assets/fonts/${font}`), font);
    assert.deepEqual(
        copied.filter(path => !existsSync(path)),
        [],
    );
    for (const configuration of ["Debug", "Release"]) {
        const header = unquoted(
            project.getBuildProperty("SWIFT_OBJC_BRIDGING_HEADER", configuration),
        );
        assert.match(read(`ios/${header}`), /RNAppAuthAuthorizationFlowManager\.h/);
    }
});

test("iOS starts React Native from a scene, as Xcode 27 requires", () => {
    const { UISceneConfigurations } = parsePlist(
        read("ios/SalesDashboard/Info.plist"),
    ).UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] =
        UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, className] = UISceneDelegateClassName.match(/^\$\(PRODUCT_MODULE_NAME\)\.(\w+)$/);
    const project = xcode.project("ios/SalesDashboard.xcodeproj/project.pbxproj").parseSync();
    const compiled = project.pbxSourcesBuildPhaseObj().files.map(({ value }) => {
        const { fileRef } = project.pbxBuildFileSection()[value];
        return read(`ios/${project.pbxFileReferenceSection()[fileRef].path}`);
    });
    const scene = compiled.find(source =>
        source.includes(`class ${className}: UIResponder, UIWindowSceneDelegate`),
    );
    for (const duty of [
        "UIWindow(windowScene:",
        "appDelegate.window = window",
        `withModuleName: "${appJson.name}"`,
        "resumeExternalUserAgentFlow",
    ]) {
        assert.ok(scene.includes(duty), duty);
    }
    assert.equal(compiled.filter(source => source.includes("startReactNative")).length, 1);
});

test("every pod target is raised, and the CLI can open Xcode 27's simulator", () => {
    assert.match(read("ios/Podfile"), /pods_project\.targets[^]*'\] = min_ios_version_supported/);
    const cli = "node_modules/@react-native-community/cli-platform-apple/build";
    assert.match(read(`${cli}/commands/runCommand/runOnSimulator.js`), /DeviceHub\.app/);
});

test("Android has the app's name and scheme, the alert's icon, and no backup", () => {
    const main = "android/app/src/main";
    assert.ok(read(`${main}/res/values/strings.xml`).includes(`>${appJson.displayName}<`));
    assert.ok(read("android/app/build.gradle").includes(`appAuthRedirectScheme = "${SCHEME}"`));
    const [, icon] = read("src/Device/notifications.js").match(/smallIcon: "(\w+)"/);
    assert.ok(existsSync(`${main}/res/drawable/${icon}.xml`));
    assert.match(
        read(`${main}/AndroidManifest.xml`),
        /allowBackup="false"\s+android:dataExtractionRules/,
    );
});

test("both projects state the package's version", () => {
    const projects =
        read("android/app/build.gradle") + read("ios/SalesDashboard.xcodeproj/project.pbxproj");
    const versions = projects.match(/(?<=versionName "|MARKETING_VERSION = )[\d.]+/g);
    assert.deepEqual(versions, Array(3).fill(packageJson.version));
});
