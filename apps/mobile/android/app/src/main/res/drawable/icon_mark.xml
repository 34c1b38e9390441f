<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.62" android:scaleY="0.62">
        <path android:fillColor="#FFFFFF" android:pathData="M54 20 86 38v6H22v-6zM29 66h12v12H29zM48 58h12v20H48zM67 50h12v28H67zM22 82h64v6H22z" />
    </group>
</vector>
