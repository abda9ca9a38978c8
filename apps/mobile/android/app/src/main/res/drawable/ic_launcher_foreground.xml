<!-- The flame of src/assets/images/mark.svg, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="18" android:translateY="17.5">
        <path
            android:pathData="M12 3 q1 4 4 6.5 t3 5.5 a7 7 0 0 1 -14 0 a5 5 0 0 1 1 -3 a2.5 2.5 0 0 0 5 0 c0 -2 -1.5 -3 -1.5 -5 q0 -2 2.5 -4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.8" />
    </group>
</vector>
