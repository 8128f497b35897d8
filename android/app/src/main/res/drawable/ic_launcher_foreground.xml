<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M41,56h2a3,3 0 0 1 3,3v8a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-8a3,3 0 0 1 3,-3z M53,48h2a3,3 0 0 1 3,3v16a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-16a3,3 0 0 1 3,-3z M65,38h2a3,3 0 0 1 3,3v26a3,3 0 0 1 -3,3h-2a3,3 0 0 1 -3,-3v-26a3,3 0 0 1 3,-3z" />
</vector>
