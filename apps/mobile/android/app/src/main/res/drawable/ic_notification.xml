<!-- The flame of src/assets/images/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:translateY="-0.5">
        <path
            android:pathData="M12 3 q1 4 4 6.5 t3 5.5 a7 7 0 0 1 -14 0 a5 5 0 0 1 1 -3 a2.5 2.5 0 0 0 5 0 c0 -2 -1.5 -3 -1.5 -5 q0 -2 2.5 -4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="1.8" />
    </group>
</vector>
