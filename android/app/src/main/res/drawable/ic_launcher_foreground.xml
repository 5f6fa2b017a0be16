<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path android:fillColor="#FFFFFF" android:pathData="M24 13h16a6 6 0 0 1 6 6v30.2c0 1.8 -2.2 2.7 -3.5 1.4L32 39.5 21.5 50.6c-1.3 1.3 -3.5 0.4 -3.5 -1.4V19a6 6 0 0 1 6 -6zM32 21a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0 -11z" />
    </group>
</vector>
