<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M7,22h2a3,3 0 0 1 3,3v8a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-8a3,3 0 0 1 3,-3z M19,14h2a3,3 0 0 1 3,3v16a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-16a3,3 0 0 1 3,-3z M31,4h2a3,3 0 0 1 3,3v26a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-26a3,3 0 0 1 3,-3z" />
</vector>
